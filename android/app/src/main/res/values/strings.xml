<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Daysworth</string>

    <string name="widget_empty_value">Nothing yet</string>
    <string name="widget_empty_caption">Add a medicine</string>

    <string name="widget_next_run_out_name">Next run-out</string>
    <string name="widget_next_run_out_description">See when your next medicine runs out.</string>
    <string name="widget_next_run_out_preview_value">In 12 days</string>
    <string name="widget_next_run_out_preview_caption">Fri 22 Jan</string>

    <string name="widget_covered_until_name">Covered until</string>
    <string name="widget_covered_until_description">See how long your stock and repeats will last.</string>
    <string name="widget_covered_until_preview_value">22 Oct</string>
    <string name="widget_covered_until_preview_caption">with any repeats</string>

    <string name="widget_pharmacy_run_name">Pharmacy run</string>
    <string name="widget_pharmacy_run_description">See what to reorder and collect this week.</string>
    <string name="widget_pharmacy_run_preview_value">2 items</string>
    <string name="widget_pharmacy_run_preview_caption">this week</string>

    <string name="widget_box_name">Dosette box</string>
    <string name="widget_box_description">See when your box is next due to be filled.</string>
    <string name="widget_box_preview_value">In 3 days</string>
    <string name="widget_box_preview_caption">next fill</string>
</resources>
