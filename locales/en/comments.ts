export const comments = {
  title: 'Comments',
  placeholder: 'Add a comment',
  inputLabel: 'Comment',
  signInPrompt: 'Sign in to comment',
  loadOlder: 'Show earlier comments',
  openChat: 'Chat',
  closed: 'Comments are closed on this post.',
  empty: { title: 'No comments yet', message: 'Ask a question or add what you know.' },
  unavailable: { title: 'This post isn’t available', message: 'It’s being reviewed, or you’ve hidden or blocked it.' },
  deleteDialog: {
    title: 'Delete this comment?',
    message: 'It will show as “Removed” to everyone. This can’t be undone.',
  },
};
