export type AccountParams = {
  Rewards: undefined;
};
