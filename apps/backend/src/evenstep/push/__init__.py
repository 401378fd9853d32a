"""Push tokens and the daily remote notification."""
