import { getMockContext } from "expo-router/testing-library";

export const routeContext = getMockContext("./app");
