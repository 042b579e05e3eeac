export default {
  recovery: {
    copies: 'Safety copies',
    aboutCopies:
      'A copy is kept from each of the last {{days}} days of use, and for {{otherDays}} days from before the last {{others}} large changes. They stay on this device, so they are no backup.',
    noCopies: 'There is no copy yet. One is made soon after the app opens, if there is room for it.',
    reasons: {
      daily: 'Daily copy',
      migration: 'Before an update',
      restore: 'Before a restore',
      import: 'Before an import',
      goBack: 'Before going back',
      damaged: 'Damaged file',
    },
    goBack: 'Go back to this copy',
    goBackTitle: 'Go back to {{made}}?',
    goBackWarning:
      'Your ledger will be as it was then. It is copied first as it is now, so you can return to it. Undo history and unsaved drafts are cleared.',
    checking: 'Checking the copy',
    wentBack: 'Went back to the safety copy',
    damagedHolds: 'The file as it was found, with any photos that your ledger no longer names.',
    save: 'Save the damaged file',
    packing: 'Packing the damaged file',
    deleteCopy: 'Delete this copy?',
    deleteDamaged: 'Delete the damaged file?',
    deleteWarning: 'Records and photos that only it holds will be gone for good. Your ledger stays as it is.',
    noticeTitle: 'Recover your ledger',
    notice: 'Part of its file is damaged. See what can be brought back.',
    damagedFile: 'Its file is damaged. Recover shows what can be brought back.',
    recover: 'Recover',
    reading: 'Reading what is left',
    title: 'Recover your ledger?',
    nothingTitle: 'Nothing to recover',
    comesBack: 'What comes back',
    outcomes: {
      whole: 'Every record could still be read, up to your last change.',
      mixed:
        'What could still be read is up to date. The rest comes from the safety copy of {{made}}, and may lack later changes.',
      partial:
        'What could still be read is up to date. There is no safety copy to fill in the rest, so some records may be missing. A backup may hold more.',
      copy: 'The file holds nothing readable, so this is the safety copy of {{made}}. Later changes are missing.',
      nothing:
        'The file holds nothing readable, and there is no safety copy. If you have a backup, cancel and restore it instead.',
    },
    keepsFile:
      'The damaged file and every photo stay on this device. You can save them from Safety copies in Settings.',
    confirm: 'Recover these records',
    startAfresh: 'Start afresh',
    recovered: 'Ledger recovered',
    lostCategory: 'Recovered {{number}}',
    errors: {
      copyDamaged: 'This safety copy is damaged. Try another one. Nothing was changed.',
      damaged: 'Part of your ledger’s file is damaged. Tap “Recover your ledger”, at the top of the Ledger.',
      io: 'This device could not read or write your ledger. Nothing was changed. Try again, and restart the device if it keeps happening.',
      lost: 'Its file is empty or missing, though its photos or safety copies are still here. Recover shows what can be brought back.',
      noRoom:
        'A copy of your present ledger must be kept first, but storage is full or cannot be written. Free some space and try again. Nothing was changed.',
    },
  },
};
