/** A failure whose cause is known. Its code picks the Spanish message that the person reads. */
export class Refusal extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
  }
}

export const codeOf = (error, otherwise) => (error instanceof Refusal ? error.code : otherwise);
