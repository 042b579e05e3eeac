export default {
  reminders: {
    group: '通知',
    title: '提醒',
    hint: '提醒由本机发出，不会在你通常睡觉的时间打扰。开启应用锁后，提醒不会提及任何记录。',
    phonesOnly: '提醒仅适用于手机。',
    outdated: '这条提醒发出后账本已有变化，因此没有记录任何内容。',
    kinds: {
      still: { title: '时间块比平时长时', discreet: '还在做同一件事吗？' },
      evening: { title: '晚上当天还有空白时', discreet: '有空看看账本吗？' },
      item: { title: '保修将到期或该维护时', discreet: '有件物品需要留意' },
    },
    item: { warranty: '保修将于{{date}}到期，有需要报修的吗？' },
    still: { title: '还在{{category}}吗？', body: '从 {{time}} 起一直在记录。' },
    evening: {
      gaps: '今天还有空白',
      unrecorded: '{{duration}}未记录，趁还记得补上吧。',
      forgotten: '有个时间块一直没结束',
      catchUp: '趁还记得，把今天补上吧。',
    },
    since: {
      title: '{{category}}是什么时候开始的？',
      message: '{{category}}从 {{time}} 起一直在记录，将在那时结束。',
      now: '刚刚',
      other: '其他时间',
      usual: '{{time}}',
    },
    offer: {
      title: '下次需要提醒吗？',
      message: '时间块比平时长，或晚上当天还有空白时，手机可以提醒你。不会在你通常睡觉的时间打扰。',
      accept: '开启提醒',
      decline: '不用了',
    },
    denied: {
      title: '通知权限未开启',
      message: '在系统设置中允许时间账本发送通知后，才能收到提醒。',
      detail: '目前收不到提醒，点按开启。',
    },
  },
};
