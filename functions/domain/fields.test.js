import { describe, expect, test } from 'vitest';
import { fields } from './fields.js';

/** For each field, `accepted` holds [typed, stored] pairs and `rejected` holds [typed, cause]. */
const EXAMPLES = {
  email: {
    accepted: [
      ['\u00a0Meera.Rao@Example.IN\n', 'meera.rao@example.in'],
      ['mailto:meera@example.in?subject=Filing', 'meera@example.in'],
      ['Rao, Meera <meera@example.in>', 'meera@example.in'],
      ['meera@example.in <mailto:meera@example.in>', 'meera@example.in'],
      ['E-mail: meera@example.in.', 'meera@example.in'],
      ['Email ID - meera@example.in', 'meera@example.in'],
      ['email@example.in', 'email@example.in'],
      ['\u200emeera\u200b＠example.in', 'meera@example.in'],
      ["d'souza+court@example.co.in", "d'souza+court@example.co.in"],
    ],
    rejected: [
      ['meera.example.in', 'email_no_at_sign'],
      ['meera@chambers.', 'email_no_domain_ending'],
      ['meera@example.in; arjun@example.in', 'email_multiple'],
      ['Meera <meera@example.in> Arjun <arjun@example.in>', 'email_multiple'],
      ['meera rao@example.in', 'email_has_space'],
      ['meera@example,in', 'email_has_comma'],
      ['meera..rao@example.in', 'email_format'],
      ['meera@@example.in', 'email_format'],
    ],
  },
  signInCode: {
    accepted: [
      ['004–217', '004217'],
      ['००४२१७', '004217'],
      ['０ ０ ４ ２ １ ７', '004217'],
      ['Your code is 004217. It is valid for 10 minutes.', '004217'],
    ],
    rejected: [
      ['0042171', 'digit_count'],
      ['OO4217', 'digits_only'],
      ['004217 or 118822', 'digits_only'],
    ],
  },
  enrolmentId: {
    accepted: [
      ['d – 870 – 2004', 'D/870/2004'],
      ['Enrl. No. D\\870\\04', 'D/870/2004'],
      ['Enrolment No.: D 870 of 2004', 'D/870/2004'],
      ['D/८७०/२००४', 'D/870/2004'],
      ['U.P.00870/89', 'UP/870/1989'],
      ['P&H/870/2004', 'P&H/870/2004'],
      ['d/870b/1991', 'D/870-B/1991'],
    ],
    rejected: [
      ['870-2004', 'enrolment_no_state'],
      ['KAR 870', 'enrolment_no_year'],
      ['D/870/2999', 'year_in_future'],
      ['D/870/1004', 'year_too_early'],
      ['D/870/204', 'enrolment_format'],
      ['D/0/2004', 'enrolment_format'],
    ],
  },
  phone: {
    accepted: [
      ['0091 70123 45678', '+917012345678'],
      ['917012345678', '+917012345678'],
      ['(+91) 70123‑45678', '+917012345678'],
      ['+91 (0) 7012 345 678', '+917012345678'],
      ['Mob. No. 70123.45678', '+917012345678'],
      ['tel:+917012345678', '+917012345678'],
      ['\u2066੭੦੧੨੩੪੫੬੭੮\u2069', '+917012345678'],
      ['9191234567', '+919191234567'],
    ],
    rejected: [
      ['+91 70123 4567', 'digit_count'],
      ['701234567890', 'digit_count'],
      ['7', 'digit_count'],
      ['011 2345 6789', 'phone_not_mobile'],
      ['+44 7700 900123', 'phone_not_indian'],
      ['7012345678 / 7012345679', 'phone_multiple'],
      ['70123 4567B', 'digits_only'],
    ],
  },
  aadhaarLast4: {
    accepted: [
      ['xxxx-xxxx-0907', '0907'],
      ['**** **** 0907', '0907'],
      ['Aadhaar No. •••• •••• ०९०७', '0907'],
    ],
    rejected: [
      ['००००-३३३३-०९०७', 'aadhaar_whole_number'],
      ['907', 'digit_count'],
      ['XXXX 3333 0907', 'digit_count'],
      ['0907 XXXX XXXX', 'digits_only'],
    ],
  },
  rupees: {
    accepted: [
      ['INR 2,400 only', 2400_00],
      ['Rs 75/=', 75_00],
      ['₨.75', 75_00],
      ['75 rupees', 75_00],
      ['Court fee: Rs. 2,400.5/-', 2400_50],
      ['रु. २,४०० मात्र', 2400_00],
      ['２４０', 240_00],
      ['240,000', 240000_00],
      ['2\u202f400', 2400_00],
      ['8.29', 8_29],
      ['.5', 50],
      ['0', 0],
    ],
    rejected: [
      ['₹ −75', 'amount_negative'],
      ['-₹75', 'amount_negative'],
      ['Fee: -75', 'amount_negative'],
      ['(75)', 'amount_negative'],
      ['7,5', 'amount_ambiguous_comma'],
      ['2.400,50', 'amount_ambiguous_comma'],
      ['2.400', 'amount_decimals'],
      ['24,0000', 'amount_format'],
      ['50 + 25', 'amount_format'],
      ['1e3', 'amount_format'],
      ['Rs.', 'amount_format'],
      ['Rs .75', 'amount_format'],
      ['99999999999999999999', 'amount_too_large'],
    ],
  },
  wholeRupees: {
    accepted: [['₹450.00', 450_00]],
    rejected: [
      ['450.50', 'amount_not_whole'],
      ['-450', 'amount_negative'],
    ],
  },
  cnr: {
    accepted: [
      ['CNR No. dlwt02–009876–2021', 'DLWT020098762021'],
      ['DLWT०२/००९८७६/२०२१', 'DLWT020098762021'],
    ],
    rejected: [
      ['DLWT02009876202', 'character_count'],
      ['DLWTO20098762021', 'cnr_format'],
    ],
  },
  upiId: {
    accepted: [
      ['UPI ID: Ravi-7@SomeBank', 'ravi-7@somebank'],
      ['upi://pay?pn=Ravi&pa=ravi%40somebank&cu=INR', 'ravi@somebank'],
      ['upi.ravi @ somebank', 'upi.ravi@somebank'],
    ],
    rejected: [
      ['ravi@example.co.in', 'upi_is_email'],
      ['7012345678', 'upi_no_at_sign'],
      ['ravi@somebank ravi@otherbank', 'upi_format'],
    ],
  },
  gstin: {
    accepted: [
      ['GSTIN: 27-yyycy1234y-1zu', '27YYYCY1234Y1ZU'],
      ['GST No. २७YYYCY१२३४Y1ZU', '27YYYCY1234Y1ZU'],
    ],
    rejected: [
      ['27YYYCY1243Y1ZU', 'gstin_checksum'],
      ['00YYYCY1234Y1ZU', 'gstin_state'],
      ['YYYCY1234Y', 'character_count'],
      ['27YYYC01234Y1ZU', 'gstin_format'],
    ],
  },
  caseNumber: {
    accepted: [['\u202aCr.\u00a0Case\t 77/2022\n', 'Cr. Case 77/2022']],
    rejected: [
      ['\u200b\u200d\u3000', 'required'],
      ['7'.repeat(41), 'too_long'],
    ],
  },
  fullName: {
    accepted: [
      ['लक्\u200dष्मी  शर्मा', 'लक्\u200dष्मी शर्मा'],
      ['\u200fعلی\u200cرضا', 'علی\u200cرضا'],
      ['ਗੁਰਪ੍ਰੀਤ ਕੌਰ', 'ਗੁਰਪ੍ਰੀਤ ਕੌਰ'],
    ],
    rejected: [['12345', 'name_no_letters']],
  },
  instructions: {
    accepted: [['Counter 4 \r\n Ask for a stamp\u0000', 'Counter 4\nAsk for a stamp']],
    rejected: [['\n\n', 'required']],
  },
  calendarDate: {
    accepted: [['2028-02-29', '2028-02-29']],
    rejected: [
      ['2027-02-29', 'date_invalid'],
      ['2027-03-01T00:00:00Z', 'date_invalid'],
    ],
  },
  month: { accepted: [['2027-12', '2027-12']], rejected: [['2027-13', 'month_invalid']] },
  timeOfDay: {
    accepted: [
      ['3.30 P.M.', '15:30'],
      ['1530 hrs', '15:30'],
      ['12 am', '00:00'],
      ['12:15pm', '12:15'],
      ['9:05', '09:05'],
    ],
    rejected: [
      ['3:30', 'time_ambiguous'],
      ['24:00', 'time_invalid'],
      ['13 pm', 'time_invalid'],
    ],
  },
  copyCount: {
    accepted: [
      ['३', 3],
      ['2 copies', 2],
    ],
    rejected: [
      ['0', 'out_of_range'],
      [1.5, 'out_of_range'],
    ],
  },
  stateBar: { accepted: [['DELHI', 'DELHI']], rejected: [['', 'choice_required']] },
  stateCode: { accepted: [['07', '07']], rejected: [['99', 'choice_required']] },
};

describe.each(Object.entries(EXAMPLES))('fields.%s', (name, { accepted, rejected }) => {
  test.each(accepted)('parses %j to %j', (typed, expected) => {
    expect(fields[name].parse(typed)).toBe(expected);
  });

  test.each(rejected)('rejects %j with %s', (typed, expectedCause) => {
    const { error } = fields[name].safeParse(typed);
    expect(error?.issues.map(({ message }) => message)).toEqual([expectedCause]);
  });
});

const IDEMPOTENT_FIELD_NAMES = Object.keys(EXAMPLES).filter((name) => !/rupees/i.test(name));

test.each(IDEMPOTENT_FIELD_NAMES)('fields.%s accepts its own output', (name) => {
  const storedValues = EXAMPLES[name].accepted.map(([, stored]) => stored);
  expect(storedValues.map((stored) => fields[name].parse(stored))).toEqual(storedValues);
});
