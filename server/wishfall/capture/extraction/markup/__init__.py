"""Readers of machine-readable product data: schema.org, Open Graph and platform state."""
