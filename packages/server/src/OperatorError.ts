/** A failure that whoever runs the program can mend. It is printed without a stack. */
export class OperatorError extends Error {}
