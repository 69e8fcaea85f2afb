export const comments = {
  title: 'Comments',
  placeholder: 'Add a comment',
  inputLabel: 'Comment',
  signInPrompt: 'Sign in to comment',
  loadOlder: 'Show earlier comments',
  openChat: 'Chat',
  closed: 'Comments are closed on this post.',
  empty: { title: 'No comments yet', message: 'Ask a question or add what you know.' },
  hidden: { title: 'You’ve hidden this post', message: 'Unhide it to read it and its comments.', action: 'Unhide' },
  unavailable: {
    title: 'This post isn’t available',
    message: 'It’s under review, or you’ve blocked its author.',
    action: 'Go back',
  },
  deleteQuestion: 'Delete this comment?',
};
