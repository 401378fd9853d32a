import { requireHttpsApiUrl } from './apiUrl';

test.each(['https://api.example.com', 'https://api.example.com:8443/'])(
  '%s is accepted',
  (apiUrl) => {
    expect(requireHttpsApiUrl(apiUrl)).toBe(apiUrl);
  },
);

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://example.com/api'])(
  '%p is refused with the name of the variable',
  (apiUrl) => {
    expect(() => requireHttpsApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
