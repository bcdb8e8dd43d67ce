export default {
  subject: 'दस्ती: {{title}}',
  taskSubject: 'दस्ती: {{title}} ({{reference}})',
  openLink: 'दस्ती में खोलें: {{url}}',
  footer: 'दस्ती। कोर्ट की फाइलिंग, हाथों-हाथ।\nकोई सवाल हो तो लिखें: {{supportEmail}}',
};
