"""A source-filter synthesiser of the singing voice."""
