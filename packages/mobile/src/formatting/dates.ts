import moment from 'moment';

/** An instant, or a `YYYY-MM-DD` calendar date, which moment reads in the phone's time zone. */
type DateInput = Date | string | number;

/** "Jan 9, 2027" */
export function formatDate(date: DateInput): string {
    return moment(date).format('MMM D, YYYY');
}

/** "January 9, 2027" */
export function formatLongDate(date: DateInput): string {
    return moment(date).format('MMMM D, YYYY');
}

/** "Jan 9" */
export function formatMonthDay(date: DateInput): string {
    return moment(date).format('MMM D');
}

/** "Sat, Jan 9" */
export function formatWeekdayDate(date: DateInput): string {
    return moment(date).format('ddd, MMM D');
}

/** "4:30 PM" */
export function formatTime(date: DateInput): string {
    return moment(date).format('h:mm A');
}

/** "Today, 4:30 PM", "Sunday, 9:00 AM" within the next week, otherwise "Sat, Jan 30, 9:00 AM", with the year if a year or more away. */
export function formatRelativeDateTime(date: DateInput, now: DateInput): string {
    const day = moment(date).calendar(now, {
        sameDay: '[Today]',
        nextDay: '[Tomorrow]',
        nextWeek: 'dddd',
        lastDay: '[Yesterday]',
        lastWeek: 'ddd, MMM D',
        sameElse: moment(date).diff(now, 'years') === 0 ? 'ddd, MMM D' : 'MMM D, YYYY',
    });
    return `${day}, ${formatTime(date)}`;
}
