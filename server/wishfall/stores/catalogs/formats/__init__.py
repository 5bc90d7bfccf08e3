"""One module per catalog format, each with `fetch_records` and `parse_record`."""
