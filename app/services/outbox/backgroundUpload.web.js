// A browser runs nothing once its tab is closed, so the queue drains only while the page is open.
