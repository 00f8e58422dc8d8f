interface Draft {
  recipient: string;
  body: string;
}

/** The app's own Kotlin module. */
export default function createSmsComposer() {
  const drafts: Draft[] = [];
  return {
    SmsComposer: {
      /** For tests: what the SMS app received, oldest first. */
      drafts,
      async openDraft(recipient: string, body: string) {
        drafts.push({ recipient, body });
        return true;
      },
    },
  };
}
