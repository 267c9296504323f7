/** Door actions, each with the names of what it refers to. */
export const namedActions = db =>
  db
    .selectFrom('doorActions as action')
    .leftJoin('users as actor', 'actor.id', 'action.byUserId')
    .leftJoin('tickets', 'tickets.id', 'action.ticketId')
    .leftJoin('levels', 'levels.id', 'tickets.levelId')
    .leftJoin('promoItems', join =>
      join
        .onRef('promoItems.id', '=', 'action.promoItemId')
        .onRef('promoItems.eventId', '=', 'action.eventId'),
    )
    .select([
      'action.id',
      'action.kind',
      'action.at',
      'action.count',
      'action.flag as reason',
      'action.handled',
      'action.deviceId',
      'action.ticketId',
      'actor.displayName as byName',
      'tickets.holderName',
      'tickets.holderEmail',
      'levels.name as levelName',
      'promoItems.name as itemName',
    ]);
