import { createSamplePage, JAVASCRIPT_SHELL_PAGE } from './samples/createSamplePage';
import { NEXT_REPEATS, SAMPLE_SCRIPTS } from './samples/sampleLinks';
import { getLocalDate } from '../src/domain/calendar/calendarDate';
import type { UnusableStatus } from '../src/domain/scripts/codeCheck';
import type { ClockService } from '../src/services/ClockService';
import {
  ScriptPageError,
  type ScriptPageErrorCode,
  type ScriptPageService,
} from '../src/services/ScriptPageService';

/** Serves the page of each sample script, and the atorvastatin repeat's for any other link. */
export class FakeScriptPageService implements ScriptPageService {
  page: 'active' | 'pending' | UnusableStatus | 'unreadable' = 'active';
  failure: 'none' | ScriptPageErrorCode = 'none';
  /** Limits `failure` to the link with this code, unless it is empty. */
  failingCode = '';
  /** Replaces the sample script's description, unless it is empty. */
  description = '';
  /** Replaces the sample script's repeats, unless it is empty. */
  repeatsLeft = '';
  readonly requestedLinks: string[] = [];

  constructor(private readonly clock: ClockService) {}

  async fetchPage(link: string) {
    this.requestedLinks.push(link);
    if (this.failure !== 'none' && link.includes(this.failingCode)) {
      throw new ScriptPageError(this.failure, `failure is set to "${this.failure}"`);
    }
    if (this.page === 'unreadable') {
      return JAVASCRIPT_SHELL_PAGE;
    }
    const script =
      [...Object.values(SAMPLE_SCRIPTS), ...NEXT_REPEATS].find(({ code }) => link.includes(code)) ??
      SAMPLE_SCRIPTS.atorvastatinRepeat;
    const description = this.description || script.description;
    const repeatsLeft = Number(this.repeatsLeft || script.repeatsLeft);
    return createSamplePage(
      { ...script, description, repeatsLeft },
      getLocalDate(this.clock.getNow()),
      this.page,
    );
  }
}
