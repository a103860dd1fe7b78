import { CREWS_READERS, OFFICE, PRIVATE_MARK, type RouteExpectations } from '../../testing/routeWalk';
import { newDocument, upload } from '../../testing/testFiles';

export const expectations: RouteExpectations = {
  'GET /weekends/:id/documents': {
    allowed: CREWS_READERS,
    async request({ office, weekend, crew }) {
      await newDocument(office, weekend.id, crew.id, { title: PRIVATE_MARK });
      return {};
    },
  },
  'POST /weekends/:id/documents': {
    allowed: OFFICE,
    request: async ({ office, crew }) => ({
      body: { userId: crew.id, category: 'booking', title: 'Hire car', fileUrl: await upload(office) },
    }),
  },
  'DELETE /weekends/:id/documents/:documentId': {
    allowed: OFFICE,
    async request({ office, weekend, crew }) {
      const { id } = await newDocument(office, weekend.id, crew.id);
      return { path: `/weekends/${weekend.id}/documents/${id}` };
    },
  },
};
