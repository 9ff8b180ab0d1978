"""A bare WebKitGTK view, bridged as react-native-webview bridges WKWebView.

Each input line is JSON: {"html", "baseUrl"}, {"script"} or {"screenshot": path}.
Each output line is a message from the page. Python, because Node has no binding to it.
"""
import json
import sys
import threading

import gi

gi.require_versions({"Gdk": "3.0", "Gtk": "3.0", "WebKit2": "4.1"})
from gi.repository import Gdk, GLib, Gtk, WebKit2

BRIDGE = "window.ReactNativeWebView = {postMessage: text => webkit.messageHandlers.app.postMessage(text)}"
width, height = map(int, sys.argv[1:3])

view = WebKit2.WebView(web_context=WebKit2.WebContext.new_ephemeral())
content = view.get_user_content_manager()
content.add_script(WebKit2.UserScript(
    BRIDGE, WebKit2.UserContentInjectedFrames.TOP_FRAME, WebKit2.UserScriptInjectionTime.START))
content.connect("script-message-received::app",
                lambda _, message: print(message.get_js_value().to_string(), flush=True))
content.register_script_message_handler("app")
view.connect("web-process-terminated", Gtk.main_quit)

window = Gtk.Window(default_width=width, default_height=height)
window.add(view)
window.show_all()


def obey(order):
    if "html" in order:
        view.load_html(order["html"], order["baseUrl"])
    elif "script" in order:
        view.evaluate_javascript(order["script"], -1)
    else:
        picture = Gdk.pixbuf_get_from_window(window.get_window(), 0, 0, width, height)
        picture.savev(order["screenshot"], "png", [], [])
        print('"saved"', flush=True)


def read_orders():
    for line in sys.stdin:
        GLib.idle_add(obey, json.loads(line), priority=GLib.PRIORITY_DEFAULT)
    GLib.idle_add(Gtk.main_quit)


threading.Thread(target=read_orders, daemon=True).start()
Gtk.main()
