import { TODAY } from './dates';
import { createSummary } from './factories';
import { createPickupDraft, createScriptDetails } from '../dev/samples/drafts';
import { previewChanges } from '../src/domain/medications/previewChanges';
import {
  type MedicationSummary,
  summarizeMedication,
} from '../src/domain/medications/summarizeMedication';
import type { ChangeContext, RecordChange } from '../src/domain/records/recordChange';
import { chooseSaveMode, type SaveMode } from '../src/domain/scripts/chooseSaveMode';
import { type CodeStatus, hashCode } from '../src/domain/scripts/codeCheck';
import { predictNextScript } from '../src/domain/scripts/predictNextScript';
import type { ResolvedScript, ScriptDetails } from '../src/domain/scripts/script';
import {
  planScriptReactivation,
  planScriptSave,
  type ScriptDraft,
} from '../src/domain/scripts/scriptChanges';
import { findUsableScript, getRepeatsLeft } from '../src/domain/scripts/scriptQueries';
import { planScriptRemoval } from '../src/domain/scripts/scriptRemoval';
import { planStockEventRemoval } from '../src/domain/stock/historyChanges';
import { planPickup } from '../src/domain/stock/planPickup';

/** One medication whose records change through the domain's plan functions, without a store. */
export class ScriptHarness {
  summary: MedicationSummary;
  private sequenceNumber = 0;

  constructor(id = 'medication-1') {
    this.summary = createSummary({ id });
  }

  applyPlan(planChanges: (context: ChangeContext) => RecordChange[]): RecordChange[] {
    const { id } = this.summary.medication;
    const createId = () => `${id}.${++this.sequenceNumber}`;
    const changes = planChanges({ today: TODAY, timestamp: ++this.sequenceNumber, createId });
    const { records, leadDays } = this.summary;
    this.summary = previewChanges(records, () => changes, TODAY, leadDays)!;
    return changes;
  }

  saveScript(overrides: Partial<ScriptDetails>, mode?: SaveMode): void {
    const details = createScriptDetails(TODAY, overrides);
    this.saveDraft({ mode: mode ?? chooseSaveMode(this.summary, details, TODAY).mode, details });
  }

  saveNextCode(code: string): void {
    this.saveScript({ ...predictNextScript(this.summary.currentScript), code });
  }

  editScript(overrides: Partial<ScriptDetails>): void {
    const script = this.summary.currentScript!;
    this.saveDraft({ mode: 'edit', scriptId: script.id, details: { ...script, ...overrides } });
  }

  removeScript(script = this.summary.currentScript!): void {
    this.applyPlan(context => planScriptRemoval(this.summary, script.id, context));
  }

  reactivateScript(script: ResolvedScript): void {
    this.applyPlan(context => planScriptReactivation(this.summary.scripts, script.id, context));
  }

  /** Returns the id of the pickup. */
  recordPickup(script = this.summary.currentScript!, supplyCount = 1): string {
    const draft = createPickupDraft(script.medicationId, TODAY, {
      scriptId: script.id,
      supplyCount,
    });
    return this.applyPlan(context => planPickup(this.summary, draft, context))[0]!.id;
  }

  removePickup(pickupId: string): void {
    this.applyPlan(() => planStockEventRemoval(this.summary, pickupId));
  }

  recordCheck(code: string, status: CodeStatus): void {
    const { records, leadDays } = this.summary;
    const checkedAt = ++this.sequenceNumber;
    const check = {
      id: `check-${checkedAt}`,
      codeHash: hashCode(code),
      status,
      date: TODAY,
      checkedAt,
    };
    this.summary = summarizeMedication(
      { ...records, codeChecks: [...records.codeChecks, check] },
      TODAY,
      leadDays,
    );
  }

  getScript(code: string): ResolvedScript {
    return this.summary.scripts.find(script => script.code === code)!;
  }

  /** Returns the repeats and the code that the user sees. */
  getDisplay() {
    const { currentScript, scripts } = this.summary;
    return {
      repeatsLeft: currentScript && getRepeatsLeft(currentScript),
      code: findUsableScript(scripts)?.code ?? null,
    };
  }

  private saveDraft(draft: ScriptDraft): void {
    this.applyPlan(context =>
      planScriptSave(this.summary.medication.id, this.summary, draft, context),
    );
  }
}
