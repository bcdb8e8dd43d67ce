import { draftFormSchema, toDraftContent } from './draftForm';
import { toFormValues } from './draftValues';

test("a saved draft's content survives a round trip through the form", () => {
  const content = {
    court: 'ROHINI',
    service: 'CC',
    caseNumber: 'CS 9/2026',
    isCaseNumberPending: false,
    caseTitle: 'Arora v. State',
    courtRoom: null,
    instructions: 'Counter 4\nAsk for a stamp',
    cnr: 'DLWT020098762021',
    filingDate: '2027-01-11',
    courtFeePaise: 1250_05,
    partyToServe: null,
    nextHearingDate: null,
    papersToCopy: 'Order of 4 January',
    copyCount: 2,
    copyUrgency: 'urgent',
  };
  expect(toDraftContent(draftFormSchema.parse(toFormValues(content)))).toEqual(content);
});
