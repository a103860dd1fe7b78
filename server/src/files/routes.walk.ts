import { fileForm } from '../../testing/apiClient';
import { CREWS_READERS, OWN_ROWS, PRIVATE_MARK, type RouteExpectations } from '../../testing/routeWalk';
import { newPaper, samplePdf, upload } from '../../testing/testFiles';

export const expectations: RouteExpectations = {
  'POST /uploads': {
    allowed: OWN_ROWS.filter((walker) => walker !== 'viewAs'),
    request: () => ({ body: fileForm(samplePdf('Receipt'), 'receipt.pdf') }),
  },
  'GET /files/:id': {
    allowed: CREWS_READERS,
    // The manager sends it, to show that uploading a passport gives no lasting right to it.
    async request({ manager, crew }) {
      const forCrew = manager.actingAs(crew.id);
      const fileUrl = await upload(forCrew, samplePdf(PRIVATE_MARK));
      await newPaper(forCrew, { fileUrl });
      return { path: fileUrl };
    },
  },
};
