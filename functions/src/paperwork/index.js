import { getAdvocateMonth } from './getAdvocateMonth.js';
import { getFilingRecordLink } from './getFilingRecordLink.js';
import { getStatementLink } from './getStatementLink.js';
import { getTaxDocumentLink } from './getTaxDocumentLink.js';
import { issueCreditNote, issueInvoice } from './issueTaxDocuments.js';

export const commands = {
  getFilingRecordLink,
  getTaxDocumentLink,
  getStatementLink,
  getAdvocateMonth,
};

export const jobs = { issueInvoice, issueCreditNote };
