"""Drug names for the medication picker."""
