// Stands in for the device libraries behind widgets.
