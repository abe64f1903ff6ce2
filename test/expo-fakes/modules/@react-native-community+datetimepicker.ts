/** The name of a host component, which the test renderer shows with its props. */
export default "DateTimePicker";
