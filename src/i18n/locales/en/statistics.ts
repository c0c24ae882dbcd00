export const statistics = {
  title: 'Statistics',
  thisWeek: '{{net}} this week',
  /** Stands for a number that does not exist. */
  noValue: '—',
  noEntries: 'No entries',
  dayRange: '{{firstDay}} – {{lastDay}}',
  locked: {
    title: 'Statistics are part of Pro',
    message: 'Charts, trends, a calendar and your full history.',
    action: 'Unlock with Pro',
  },
  empty: {
    title: 'No activity in this period.',
    message: 'Your charts and history appear as soon as you count.',
    showAllTime: 'Show all time',
  },
  range: {
    label: 'Period',
    last7Days: '7 days',
    last30Days: '30 days',
    last12Months: '12 months',
    allTime: 'All time',
  },
  netChange: {
    title: 'Net change',
    summary: {
      day: 'Bar chart of the net change per day, {{period}}. Lowest {{min}}, highest {{max}}.',
      week: 'Bar chart of the net change per week, {{period}}. Lowest {{min}}, highest {{max}}.',
      month:
        'Bar chart of the net change per month, {{period}}. Lowest {{min}}, highest {{max}}.',
    },
    /** `goal` is a phrase such as "8 glasses a day". */
    goal: 'Goal: {{goal}}',
  },
  barUnit: {
    label: 'One bar for each',
    day: 'Day',
    week: 'Week',
    month: 'Month',
  },
  trend: {
    title: 'Trend',
    comparison_one: 'vs previous {{count, number}} day',
    comparison_other: 'vs previous {{count, number}} days',
    noPreviousPeriod: 'No earlier period',
  },
  totals: {
    dailyAverage: 'Daily average',
    dayCount_one: 'over {{count, number}} day',
    dayCount_other: 'over {{count, number}} days',
    sinceStart: '{{average}} since you started',
    bestDay: 'Best day',
    /** Replaces `bestDay` when the goal is to stay under a limit. */
    highestDay: 'Highest day',
    added: 'Added',
    removed: 'Removed',
  },
  runningValue: {
    title: 'Running value',
    caption: 'From {{first}} to {{last}}',
    /** Replaces `caption` for a counter that starts over. */
    startOverCaption: 'As of each day’s latest entry',
    summary:
      'Line chart of the running value, {{period}}. From {{first}} to {{last}}.',
  },
  calendar: {
    title: 'Calendar',
    caption_one: 'Entries on {{recordedDayCount}} of {{count, number}} day',
    caption_other: 'Entries on {{recordedDayCount}} of {{count, number}} days',
    summary: 'Calendar of the net change per day, {{period}}.',
    less: 'Less',
    more: 'More',
    zeroOrBelow: 'Zero or below',
    earlier: 'Earlier months',
    later: 'Later months',
  },
  weekdays: {
    title: 'By weekday',
    caption: 'Average net change',
    /** `averages` is a list of `item`. */
    summary: 'Average net change by weekday: {{averages}}.',
    item: '{{weekday}} {{average}}',
  },
  history: {
    title: 'History',
    set: 'Value set',
    reset: 'Reset',
    /** An automatic event at the start of a day, week or month. */
    period: 'Started over',
    /** An automatic event after merging a backup. */
    bound: 'Adjusted to the limit',
    valueAfter: 'value {{value}}',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    /** `entry` is a list such as "Today, 18:42, +10". */
    deleteMessage: '{{entry}}. Your value and streak will update.',
    deleted: 'Entry deleted',
  },
};
