import type { Quantity } from '../../../src/domain/quantity/quantity';

export type FactKind =
  | 'profile'
  | 'medication'
  | 'pause'
  | 'recount'
  | 'adjust'
  | 'pickup'
  | 'owing'
  | 'collection'
  | 'fill'
  | 'edit';

/** Something that exists or happened once in the real world, however many devices record it. */
export type Fact = {
  kind: FactKind;
  /** The medication or profile whose deletion also deletes this fact. */
  owner: Fact | null;
  /** The record id of a profile, medication or pause. */
  id?: string;
  quantity?: Quantity;
  /** The code that a pickup used. */
  code?: string;
  /** What a pickup left owing. A device that does not record it records the full supply. */
  owing?: Fact;
  /** The field that an edit set, and its value. */
  fieldName?: string;
  value?: unknown;
  /** True once any device has deleted this fact and undone that. */
  wasRecreated?: boolean;
  /** What a fill put in the box, by medication id. */
  boxedQuantities?: Map<string | undefined, Quantity>;
};

/** One occasion on which a device recorded a fact. */
type Entry = { fact: Fact };

/**
 * What one device, or one file on the drive, has been told. It uses no timestamp, derived id or merge
 * rule of the app: a fact holds while it has an entry that nobody who saw that entry has removed.
 */
export class ReferenceModel {
  private readonly entries = new Set<Entry>();
  private readonly removedEntries = new Set<Entry>();

  addFact(fact: Fact): void {
    this.entries.add({ fact });
  }

  removeFact(fact: Fact): void {
    this.listEntries(fact).forEach(entry => this.removedEntries.add(entry));
    this.removeOrphans();
  }

  /** An undone deletion recreates `fact` and the facts that it owns. */
  recreateFact(fact: Fact): void {
    fact.wasRecreated = true;
    const ownedFacts = this.listHeldFacts().filter(({ owner }) => owner === fact);
    for (const recreatedFact of [fact, ...ownedFacts]) {
      this.removeFact(recreatedFact);
      this.addFact(recreatedFact);
    }
  }

  mergeModel(other: ReferenceModel): void {
    other.entries.forEach(entry => this.entries.add(entry));
    other.removedEntries.forEach(entry => this.removedEntries.add(entry));
  }

  /** A device that learns of a deletion also deletes what it had added to the deleted owner. */
  removeOrphans(): void {
    [...this.entries]
      .filter(({ fact }) => !this.hasFact(fact))
      .forEach(entry => this.removedEntries.add(entry));
  }

  hasFact(fact: Fact): boolean {
    return (
      this.listEntries(fact).some(entry => !this.removedEntries.has(entry)) &&
      (fact.owner === null || this.hasFact(fact.owner))
    );
  }

  /** Returns the facts of `kind` that hold, optionally only those of `owner`. */
  listFacts(kind: FactKind, owner?: Fact): Fact[] {
    return this.listHeldFacts().filter(
      fact => fact.kind === kind && (!owner || fact.owner === owner),
    );
  }

  /** Returns the concurrent edits of one field that no later edit has replaced. */
  listEdits(fieldName: string, owner: Fact | null): Fact[] {
    return this.listFacts('edit').filter(
      edit => edit.fieldName === fieldName && edit.owner === owner,
    );
  }

  private listHeldFacts(): Fact[] {
    return [...new Set([...this.entries].map(entry => entry.fact))].filter(fact =>
      this.hasFact(fact),
    );
  }

  private listEntries(fact: Fact): Entry[] {
    return [...this.entries].filter(entry => entry.fact === fact);
  }
}
