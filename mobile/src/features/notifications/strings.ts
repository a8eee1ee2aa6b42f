import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('notifications', {
  title: { bs: 'Obavijesti', en: 'Notifications' },
  unseen: { bs: 'Obavijesti, novih: {{unseen}}', en: 'Notifications, {{unseen}} new' },
  isNew: { bs: 'Novo', en: 'New' },
  none: { bs: 'Još nema obavijesti', en: 'No notifications yet' },
  noneHint: {
    bs: 'Ovdje stižu novosti o vašim oglasima i pretragama.',
    en: 'News of your listings and searches arrives here.',
  },
  byMail: { bs: 'Pošalji mi e-mailom ono što ne vidim ovdje', en: 'E-mail me what I miss here' },
});
