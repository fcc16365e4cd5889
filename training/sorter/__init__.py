"""Builds the weights of the built-in sorter."""
