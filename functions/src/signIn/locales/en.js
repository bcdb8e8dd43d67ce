export default {
  subject: 'Your Dasti sign-in code',
  body: `Your code is {{code}}

Enter it in Dasti within {{minutes}} minutes. It works once.`,
  backupCode: `If Dasti does not accept it, choose "Use a backup code" and enter this one within {{minutes}} minutes:
{{code}}`,
  warning:
    'Never share a code. Nobody from Dasti will ask for it. If you did not ask for a code, you can ignore this e-mail.',
};
