export { StepScreen as default } from '@/features/posting';
