"""Lessons, the care plan and daily messages: editable in the database, versioned for phones."""
