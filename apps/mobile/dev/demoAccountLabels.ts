export const demoAccountLabels = {
  new: 'New user',
  history: 'Two years of history',
  premium: 'Premium member',
  expired: 'Trial ended',
};

export type DemoAccount = keyof typeof demoAccountLabels;
