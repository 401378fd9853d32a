/** Returns `apiUrl` if a release build may send health records to it. */
export function requireHttpsApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^/\s]+\/?$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// origin without a path; received "${apiUrl}".`,
    );
  }
  return apiUrl;
}
