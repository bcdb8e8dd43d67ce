/** A newer server can send a `kind` that the installed app has no text for. */
export function describeNotice(t, { kind, params }) {
  return {
    title: t([`notices:${kind}.title`, 'inbox:unknownKind.title'], params),
    body: t([`notices:${kind}.body`, 'inbox:unknownKind.body'], params),
  };
}
