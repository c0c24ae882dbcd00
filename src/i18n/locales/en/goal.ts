export const goal = {
  /** `amount` includes the counter's unit. */
  description: {
    atLeast: {
      day: '{{amount}} a day',
      week: '{{amount}} a week',
      month: '{{amount}} a month',
    },
    atMost: {
      day: 'At most {{amount}} a day',
      week: 'At most {{amount}} a week',
      month: 'At most {{amount}} a month',
    },
  },
  progress: {
    atLeast: {
      day: '{{net}} of {{amount}} today',
      week: '{{net}} of {{amount}} this week',
      month: '{{net}} of {{amount}} this month',
    },
    atMost: {
      day: '{{net}} today, limit {{amount}}',
      week: '{{net}} this week, limit {{amount}}',
      month: '{{net}} this month, limit {{amount}}',
    },
  },
  status: {
    reached: 'Goal reached',
    exceeded: 'Over the limit',
  },
  activity: {
    today: '{{net}} today',
    lastCountedYesterday: 'Last counted yesterday',
    lastCountedOn: 'Last counted {{day}}',
    never: 'Not counted yet',
  },
  streak: {
    day_one: '{{count, number}}-day streak',
    day_other: '{{count, number}}-day streak',
    week_one: '{{count, number}}-week streak',
    week_other: '{{count, number}}-week streak',
    month_one: '{{count, number}}-month streak',
    month_other: '{{count, number}}-month streak',
  },
};
