import { createBlock, createReviewSignals } from '../../fixtures/safety';
import { createPage, findById } from '../responses';

function decideReport({ params, state }) {
  const report = findById(state.reports, params.report_id);
  state.reports = state.reports.filter((candidate) => candidate !== report);
}

export const safetyResource = {
  createState: () => ({
    reports: [],
    blocks: [],
    reviewSignals: createReviewSignals(),
    operatorLinks: { contactUrl: null, termsUrl: null, privacyUrl: null },
  }),
  handlers: {
    createReport: () => ({ id: '1', createdAt: '2027-01-05T12:00:00Z' }),
    listReportQueue: ({ state }) => createPage(state.reports, { totalCount: state.reports.length }),
    dismissReport: decideReport,
    takeDownListing: decideReport,
    suspendAccount: decideReport,
    getReviewSignals: ({ state }) => state.reviewSignals,
    getOperatorLinks: ({ state }) => state.operatorLinks,
    listBlocks: ({ state }) => createPage(state.blocks),
    createBlock: ({ body, state }) => {
      const block = createBlock();
      state.blocks = [block];
      findById(state.applications, body.applicationId).blockId = block.id;
      return block;
    },
    deleteBlock: ({ params, state }) => {
      state.blocks = state.blocks.filter((block) => block.id !== params.block_id);
      state.applications = state.applications.map((application) =>
        application.blockId === params.block_id ? { ...application, blockId: null } : application,
      );
    },
  },
};
