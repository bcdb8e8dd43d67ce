export default {
  subject: 'Dasti: {{title}}',
  taskSubject: 'Dasti: {{title}} ({{reference}})',
  openLink: 'Open in Dasti: {{url}}',
  footer: 'Dasti. Court filings, by hand.\nQuestions? Write to {{supportEmail}}',
};
