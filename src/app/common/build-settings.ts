// The builder replaces these names; see `define` in angular.json.
declare const BUILD_API_URL: string;
declare const BUILD_HAS_FIREBASE: boolean;

/** The server's origin. It is empty on the web, where the server serves the app itself. */
export const API_URL = BUILD_API_URL;

/** Without Firebase's file in the native project, registering for pushes crashes the app. */
export const HAS_FIREBASE = BUILD_HAS_FIREBASE;
