/** A rule said no. Its message is written for the user, unlike that of any other error. */
export class Refusal extends Error {
  override name = 'Refusal';
}

export function messageFor(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
