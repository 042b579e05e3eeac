export default {
  reminders: {
    group: 'Notifications',
    title: 'Reminders',
    hint: 'They come from this phone, and never while you usually sleep. With the app lock on they name no record.',
    phonesOnly: 'Reminders are for phones only.',
    outdated: 'The ledger has changed since that reminder, so nothing was recorded.',
    kinds: {
      still: { title: 'When a block runs long', discreet: 'Still doing the same?' },
      evening: { title: 'In the evening, if the day has gaps', discreet: 'A moment for your ledger?' },
      item: { title: 'When a warranty ends or upkeep is due', discreet: 'One of your items needs attention' },
    },
    item: { warranty: 'Its warranty ends on {{date}}. Anything to claim?' },
    still: { title: 'Still {{category}}?', body: 'It has been running since {{time}}.' },
    evening: {
      gaps: 'Today has gaps',
      unrecorded: '{{duration}} unrecorded. Fill it in while you remember.',
      forgotten: 'A block was left running',
      catchUp: 'Catch up on today while you remember it.',
    },
    since: {
      title: 'When did {{category}} begin?',
      message: '{{category}} has been running since {{time}}, and will end when this began.',
      now: 'Just now',
      other: 'At another time',
      usual: 'At {{time}}',
    },
    offer: {
      title: 'Want a reminder next time?',
      message:
        'Your phone can ask when a block runs long, and in the evening if the day has gaps. Never while you usually sleep.',
      accept: 'Turn reminders on',
      decline: 'No thanks',
    },
    denied: {
      title: 'Notifications are not allowed',
      message: 'Reminders cannot reach you until you allow notifications for Time Ledger in system settings.',
      detail: 'No reminder can reach you. Tap to allow them.',
    },
  },
};
