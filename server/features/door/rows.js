const wireAction = action => ({
  id: action.id,
  kind: action.kind,
  codeHash: action.codeHash,
  at: action.at,
  promoItemId: action.promoItemId ?? undefined,
  count: action.count ?? undefined,
  undoes: action.undoes ?? undefined,
  byUserId: action.byUserId,
  byName: action.byName,
  deviceId: action.deviceId,
  void: action.void ?? undefined,
});

function doorAnswers(answers, questions) {
  const shown = {};
  for (const { id } of questions) shown[id] = answers[id];
  return shown;
}

/** A ticket as the door's list holds it: a hash, never the code. */
export const wireRow = ({ ticket, actions }, { questions }) => ({
  id: ticket.id,
  version: ticket.version,
  codeHash: ticket.codeHash,
  formerCodeHashes: ticket.formerCodeHashes,
  holderName: ticket.holderName,
  holderEmail: ticket.holderEmail,
  answers: doorAnswers(ticket.answers, questions),
  registrationId: ticket.registrationId,
  levelId: ticket.levelId,
  paymentStatus: ticket.paymentStatus,
  status: ticket.status,
  checkedInAt: ticket.checkedInAt,
  actions: actions.map(wireAction),
});
