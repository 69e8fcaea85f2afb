export const moderation = {
  title: { post: 'Report post', comment: 'Report comment' },
  signInMessage: 'Only members can send a report.',
  question: 'What’s wrong with it?',
  reasons: {
    spam: { label: 'Spam', description: 'Ads, scams or repeated posts' },
    offensive: { label: 'Offensive', description: 'Abuse, threats or explicit content' },
    falseInformation: { label: 'False information', description: 'A made-up status or closure' },
    personalInfo: { label: 'Personal info', description: 'Faces, number plates or contact details' },
    other: { label: 'Other', description: 'Anything else against the rules' },
  },
  note: 'Note (optional)',
  notePlaceholder: 'Anything that helps us decide',
  explanation: 'Only administrators see your report. The author isn’t told who sent it.',
  submit: 'Send report',
  done: 'Report sent. It’s now hidden for you.',
};
