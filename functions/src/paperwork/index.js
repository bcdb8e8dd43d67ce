export const commands = {
  getFilingRecordLink: () => import('./getFilingRecordLink.js'),
  getTaxDocumentLink: () => import('./getTaxDocumentLink.js'),
  getStatementLink: () => import('./getStatementLink.js'),
  getAdvocateMonth: () => import('./getAdvocateMonth.js'),
};

export const jobs = {
  issueInvoice: () => import('./issueTaxDocuments.js'),
  issueCreditNote: () => import('./issueTaxDocuments.js'),
};
