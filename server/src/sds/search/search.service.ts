import { Inject, Injectable } from '@nestjs/common';
import type { SdsResult } from '@reagentry/domain';
import { SERVER_OPTIONS, type ServerOptions } from '../../config/server-options';
import { Database } from '../../database/database';
import type { Actor } from '../../database/scope';
import { ApiError } from '../../http/api-error';
import { toAcceptedMatch, toCandidateMatch } from '../matches';
import { findBestCandidate } from './candidates';
import { SearchPlan } from './search-plan';
import { loadSearchState } from './search-state';
import { type RefreshOutcome, SourceCache } from './source-cache';

@Injectable()
export class SearchService {
  constructor(
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
    private readonly database: Database,
    private readonly sourceCache: SourceCache,
  ) {}

  /**
   * Returns the accepted sheet, or else the best candidate. The state is reloaded after every
   * outside call, so a decision that someone made in the meantime is respected.
   */
  async findSheet(actor: Actor, productId: string, language: string): Promise<SdsResult> {
    const plan = new SearchPlan(this.options.sdsSources.length > 0);
    const outcomes: RefreshOutcome[] = [];

    while (true) {
      const state = await this.database.runTransaction(actor, (manager) =>
        loadSearchState(manager, productId, this.options.publicUrl),
      );
      const rejectedCount = state.rejections.length;
      if (state.storedMatch?.state === 'accepted') {
        return { match: toAcceptedMatch(state.storedMatch), rejectedCount };
      }

      const best = findBestCandidate(state, language);
      const step = plan.takeNextStep(state, best);
      if (step === null) {
        if (!best && outcomes.includes('unreachable')) {
          throw new ApiError('source_unreachable', 'An SDS source could not be reached.');
        }
        return { match: best ? toCandidateMatch(best) : null, rejectedCount };
      }

      outcomes.push(
        step.kind === 'query'
          ? await this.sourceCache.refreshSearch(actor, state.product.manufacturer, step.query)
          : await this.sourceCache.refreshDownloads(actor, step.urls),
      );
    }
  }
}
