import { phone } from "../phone";

export const getLocales = () => [phone.locale];
