"""Store subscriptions, and the premium access that they grant."""
