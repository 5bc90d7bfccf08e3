"""Readers of what a shopper sees around the product's heading."""
