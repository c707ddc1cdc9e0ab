"""The road network, and the approach maps that tell the app which roads lead to a target."""
