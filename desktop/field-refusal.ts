import { Refusal } from '@/protocol/computer/refusal';

/** A refusal of what was typed. The page shows each message under its field. */
export class FieldRefusal extends Refusal {
  readonly fields: Record<string, string>;

  constructor(fields: Record<string, string>) {
    super('invalid', Object.values(fields).join(' '));
    this.fields = fields;
  }
}
