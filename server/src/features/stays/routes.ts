import {
  cancelBooking,
  confirmBooking,
  declineBooking,
  getBooking,
  getQuote,
  getStayCalendar,
  listBookings,
  requestBooking,
  savePriceList,
} from '@kvadrat/core/stays';

import { transaction, type Api } from '#platform';

import { answerBooking } from './answering';
import { calendarOf, findPlace, quoteFor, storePriceList } from './calendar';
import { bookingsOf, findBooking } from './reading';
import { requestStay } from './requesting';

export function routes(api: Api): void {
  api.handle(savePriceList, ({ ctx, viewer, params, body }) =>
    transaction(ctx, (ctx) => storePriceList(ctx, viewer.id, params.id, body)),
  );
  api.handle(getStayCalendar, async ({ ctx, viewer, params }) =>
    calendarOf(ctx, await findPlace(ctx, params.id, viewer?.id)),
  );
  api.handle(getQuote, async ({ ctx, viewer, params, query }) =>
    quoteFor(ctx, await findPlace(ctx, params.id, viewer?.id), query),
  );

  api.handle(requestBooking, ({ commit, viewer, body }) =>
    commit((ctx) => requestStay(ctx, viewer.id, body)),
  );
  api.handle(listBookings, ({ ctx, viewer, query }) => bookingsOf(ctx, viewer.id, query));
  api.handle(getBooking, ({ ctx, viewer, params }) => findBooking(ctx, viewer.id, params.id));
  api.handle(confirmBooking, ({ ctx, viewer, params }) =>
    answerBooking(ctx, viewer.id, params.id, 'confirmed'),
  );
  api.handle(declineBooking, ({ ctx, viewer, params }) =>
    answerBooking(ctx, viewer.id, params.id, 'declined'),
  );
  api.handle(cancelBooking, ({ ctx, viewer, params }) =>
    answerBooking(ctx, viewer.id, params.id, 'cancelled'),
  );
}
