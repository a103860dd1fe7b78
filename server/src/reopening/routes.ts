import { issuedLinkSchema } from '@crew-travel/contract/people/people';
import { peopleReviewSchema } from '@crew-travel/contract/people/peopleReview';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { finishReview } from './finishReview';

export function addReopening(api: Api, services: Services): void {
  api.post(
    '/people/review',
    forOffice({
      summary: 'Finish the review of the people after a restore',
      body: peopleReviewSchema,
      response: { 200: z.array(issuedLinkSchema) },
    }),
    ({ viewer, body }) => finishReview(services, viewer, body.corrections),
  );
}
