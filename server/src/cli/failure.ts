/** A failure that the operator can fix. The message gives the cause and the remedy, and no stack is printed. */
export class CommandFailure extends Error {}
