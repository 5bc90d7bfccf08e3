"""The seeded accounts."""

DEMO_EMAIL = "demo@example.com"
EMPTY_EMAIL = "empty@example.com"
FULL_EMAIL = "full@example.com"
MODERATOR_EMAIL = "moderator@example.com"
DEMO_PASSWORD = "wishfall-demo"
