"""Answers questions from the coach library, and adds advice on signs that need urgent care."""
