export type Plan = { id: 'trial' | 'monthly' | 'yearly'; days: number };

export type Entitlement = {
  premium: boolean;
  /** When the trial or the plan in force runs out. */
  premiumUntil: number | null;
  /** Set once the one trial has been started, and kept after it ends. */
  trialEndsAt: number | null;
};

export type BillingService = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: Plan['id']): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
};
